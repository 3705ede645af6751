interface Message {
  id: string;
  role: 'user' | 'assistant';
  content: string;
  questionId: string | null;
}

/** A question with its answer. The server leaves out an answer that the user may not read. */
export interface Exchange<Answer> {
  questionId: string;
  question: string;
  answer?: Answer;
}

/** Pairs `messages`, which are newest first, and returns the oldest exchange first. */
export function buildExchanges<Item extends Message>(messages: Item[]): Exchange<Item>[] {
  const answersByQuestionId = new Map(messages.map((message) => [message.questionId, message]));
  const questionsById = new Map(
    messages.filter(({ role }) => role === 'user').map((question) => [question.id, question]),
  );
  return [...questionsById.values()].reverse().map(({ id, content }) => ({
    questionId: id,
    question: content,
    answer: answersByQuestionId.get(id),
  }));
}
