// Uncertain is grey, because most real photos that were shared end up there.
export const VERDICT_APPEARANCE = {
  likelyAi: { icon: 'sparkles', tone: 'suspicious' },
  uncertain: { icon: 'help-circle', tone: 'neutral' },
  likelyReal: { icon: 'camera', tone: 'safe' },
};
