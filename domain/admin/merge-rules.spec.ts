import { suggestMergeTargetId } from '@/domain/admin/merge-rules';
import type { UserProfile } from '@/domain/rows';

function buildProfile(id: string, email: string | null): UserProfile {
  return { id, email } as UserProfile;
}

it('suggests an account as the target of a person', () => {
  const namesakes = [buildProfile('account', 'lea@example.org')];

  expect(suggestMergeTargetId(buildProfile('person', null), namesakes)).toBe('account');
});

it('does not suggest a person as the target of an account', () => {
  const namesakes = [buildProfile('person', null)];

  expect(suggestMergeTargetId(buildProfile('account', 'lea@example.org'), namesakes)).toBeNull();
});
