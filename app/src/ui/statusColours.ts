import type { AppTheme } from './theme/theme';

export type StatusTone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export function getStatusColours({ colors }: AppTheme, tone: StatusTone) {
  const coloursByTone = {
    neutral: { fill: colors.surfaceVariant, accent: colors.onSurfaceVariant },
    info: { fill: colors.surface, accent: colors.primary },
    success: { fill: colors.moneyInContainer, accent: colors.moneyIn },
    warning: { fill: colors.interestContainer, accent: colors.interest },
    error: { fill: colors.errorContainer, accent: colors.error },
  };
  return coloursByTone[tone];
}
