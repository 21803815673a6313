export const Layout = {
  screenPadding: 16,
  cardPadding: 16,
  cardGap: 12,
  cardRadius: 16,
  controlRadius: 12,
  pillRadius: 999,
  touchTarget: 44,
  cardShadow: '0 1px 6px rgba(0, 0, 0, 0.06)',
};
