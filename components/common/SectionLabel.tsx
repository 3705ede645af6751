import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" aria-level={2} variant="captionStrong" color="textCaption">
      {children}
    </AppText>
  );
}
