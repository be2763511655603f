/** What Pro unlocks. Set `paid` to false to give a feature to everyone. */
export const PRO_FEATURES = {
  routes: {
    paid: true,
    title: 'Routes',
    detail: 'Import a GPX route and follow it on the map, with its climbs.',
  },
  strava: {
    paid: true,
    title: 'Upload to Strava',
    detail: 'Each ride goes up when you finish, or when you are back online.',
  },
  autoSegments: {
    paid: true,
    title: 'Auto-segments',
    detail: 'Split a ride by distance or time, with your hands on the bars.',
  },
  export: {
    paid: true,
    title: 'GPX and FIT export',
    detail: 'Take any ride to a coach or another app.',
  },
};

export type ProFeature = keyof typeof PRO_FEATURES;

export const PAID_FEATURES = (Object.keys(PRO_FEATURES) as ProFeature[]).filter(
  (feature) => PRO_FEATURES[feature].paid,
);
