export function formatSubject(subject: string): string {
  return subject || '(No subject)';
}

export function formatSender(name: string, address = ''): string {
  return name || address || 'Unknown sender';
}
