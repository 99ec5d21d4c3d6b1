import { isAlertReason, type EpisodeReason } from '@entretempo/domain';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

export function getReasonStyle(reason: EpisodeReason): { icon: IconName; tone: Tone } {
  return isAlertReason(reason)
    ? { icon: 'alert-triangle', tone: 'alert' }
    : { icon: 'trending-down', tone: 'watch' };
}
