import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Type } from '@/components/Type';
import { momentInWords } from '@/rules/dates';
import { activityTitle } from '@/rules/scope';
import { accuracyOf, scoreOf } from '@/rules/score';
import type { PastAttempt } from '@/types/records';
import { clockTime } from '@/utils/words';

const COVERAGE_NOTES = { whole: '', quick: ' (Quick 10)', missed: ' (missed only)' };

export function AttemptRow({ attempt }: { attempt: PastAttempt }) {
  const score = scoreOf(attempt.items);
  const counts = `${score.correct} of ${score.total} correct, ${score.wrong} wrong, ${score.hinted} hinted, in ${clockTime(attempt.activeMs)}`;
  return (
    <Row
      testID="attempt"
      title={activityTitle(attempt) + COVERAGE_NOTES[attempt.coverage]}
      detail={`${momentInWords(attempt.endedAt)}\n${counts}`}
      trailing={
        attempt.state === 'finished' ? (
          <Type kind="heading">{accuracyOf(score)}%</Type>
        ) : (
          <Badge text="Abandoned" />
        )
      }
    />
  );
}
