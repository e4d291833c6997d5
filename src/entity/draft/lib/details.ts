import type { DraftDetails, Entry } from '~/shared/types';

export function getDetailsFromEntry({ title, countedAt, description }: Entry): DraftDetails {
  return { title, countedAt, description: description ?? '' };
}
