import type { Question } from '../../shared/feedback/feedback';

function reach(pages: number): string {
  if (pages === 0) return 'It isn’t on any page.';
  return `It will also be removed from ${pages} ${pages === 1 ? 'page' : 'pages'}.`;
}

export function deletionQuestion(pages: number): Question {
  return {
    title: 'Delete this sticker?',
    message: `${reach(pages)} This can’t be undone.`,
    confirmLabel: 'Delete',
    destructive: true,
  };
}
