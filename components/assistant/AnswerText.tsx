import { AppText } from '@/components/common/AppText';

const BOLD_DELIMITER = '**';

/** An answer's sentences. Their only markup is a pair of BOLD_DELIMITERs. */
export function AnswerText({ content }: { content: string }) {
  return (
    <AppText selectable>
      {content.split(BOLD_DELIMITER).map((text, index) =>
        index % 2 === 0 ? (
          text
        ) : (
          <AppText key={index} variant="bodyStrong">
            {text}
          </AppText>
        ),
      )}
    </AppText>
  );
}
