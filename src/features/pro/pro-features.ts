/** What Pro unlocks. Set `paid` to false to give a feature to everyone. */
export const PRO_FEATURES = {
  routes: {
    paid: true,
    title: 'Routes',
    detail: 'Follow a GPX route and its climbs.',
  },
  strava: {
    paid: true,
    title: 'Upload to Strava',
    detail: 'Each ride goes up when you finish.',
  },
  autoSegments: {
    paid: true,
    title: 'Auto-segments',
    detail: 'Split a ride by distance or time.',
  },
  export: {
    paid: true,
    title: 'GPX and FIT export',
    detail: 'Take rides to a coach or another app.',
  },
};

export type ProFeature = keyof typeof PRO_FEATURES;

export const PAID_FEATURES = (Object.keys(PRO_FEATURES) as ProFeature[]).filter(
  (feature) => PRO_FEATURES[feature].paid,
);
