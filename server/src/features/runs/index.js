export const runsFeature = {};
