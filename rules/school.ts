import { PEAK_SET_IDS, REGION_IDS, REGION_LABELS, TOPIC_IDS, TOPICS } from '@/constants/activities';
import type { Activity } from '@/types/activity';
import { activityTitle, whyUnplayable } from './scope';

const SCHEME = 'usgeography://';

/** A node of the tree that a teacher picks from. Only an activity has a link. */
export interface SchoolContext {
  path: string[];
  title: string;
  link?: string;
}

function playableActivities(): Activity[] {
  return TOPIC_IDS.flatMap((topic) =>
    REGION_IDS.flatMap((region) =>
      (topic === 'peaks' ? PEAK_SET_IDS : [null]).map((peakSet) => ({ topic, region, peakSet })),
    ),
  )
    .filter((scope) => !whyUnplayable(scope))
    .flatMap((scope) =>
      TOPICS[scope.topic].activityTypes.map((activityType) => ({ ...scope, activityType })),
    );
}

/** Teachers' assignments refer to these paths, so they never change. */
export function contextPath({ topic, region, activityType, peakSet }: Activity): string[] {
  return [topic, region, peakSet ? `${activityType}-${peakSet}` : activityType];
}

const linkTo = (activity: Activity) => `${SCHEME}activity/${contextPath(activity).join('/')}`;

/** The same on every device, parents first, with nothing of any learner in it. */
export function schoolContexts(): SchoolContext[] {
  const contexts = playableActivities().flatMap((activity) => {
    const { topic, region } = activity;
    return [
      { path: [topic], title: TOPICS[topic].label },
      { path: [topic, region], title: REGION_LABELS[region] },
      { path: contextPath(activity), title: activityTitle(activity), link: linkTo(activity) },
    ];
  });
  return [...new Map(contexts.map((context) => [context.path.join(), context])).values()];
}

/** False for the address of an ordinary launch, such as the web page's own. */
export function isAppLink(url: string): boolean {
  return url.toLowerCase().startsWith(SCHEME) && /[^/]/.test(url.slice(SCHEME.length));
}

export function activityOfLink(url: string): Activity | null {
  const link = url.toLowerCase().split(/[?#]/, 1)[0]?.replace(/\/$/, '');
  return playableActivities().find((activity) => linkTo(activity) === link) ?? null;
}
