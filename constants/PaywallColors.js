/** The Paywall is dark in both themes. */
export const PaywallColors = {
  backgroundGradient: ['#121212', '#000000'],
  buttonGradient: ['#2ECC71', '#27AE60'],
  onButton: '#000000',
  accent: '#2ECC71',
  glow: 'rgba(46, 204, 113, 0.3)',
  card: '#1A1A1A',
  border: '#333333',
};
