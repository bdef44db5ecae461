import type { Viewer } from '@fitness/rules';
import { Callout, useLargeText } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { ClassDetails } from '@/hooks/classes';
import { classAdvice } from './class-advice';
import { useSituation } from './situation';

/** With large text, where the member stands is told here, since the bar has no room for it. */
export function ClassAdviceInPage(
  props: ClassDetails & { member: Viewer; now: number },
): ReactNode {
  const { session, classType, member, now } = props;
  const advice = classAdvice(useSituation(session, classType.name, member, now));
  return useLargeText() && advice && <Callout {...advice} />;
}
