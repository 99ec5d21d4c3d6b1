import type { ItemType } from '@entretempo/domain';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

/** Each item type keeps its colour in the builder, the library and the patient's form. */
export const ITEM_STYLES: Record<ItemType, { icon: IconName; tone: Tone }> = {
  text: { icon: 'edit-3', tone: 'info' },
  scale: { icon: 'sliders', tone: 'watch' },
  checklist: { icon: 'check-square', tone: 'success' },
};
