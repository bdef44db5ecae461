import { getActivityWeeks } from '@fitness/contract';
import type { TestMember } from '@fitness/fake-centre';
import { jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

// For tests of the phone's own health store, which the sample centre never opens.
jest.mock('@/hooks/config', () => ({
  ...jest.requireActual<object>('@/hooks/config'),
  useConfigQuery: () => ({ data: { demo: false } }),
}));

export async function agreeToShare(): Promise<void> {
  fireEvent(await screen.findByLabelText('Share weekly totals'), 'valueChange', true);
}

export async function uploaded(member: TestMember) {
  return (await member.call(getActivityWeeks)).weeks;
}
