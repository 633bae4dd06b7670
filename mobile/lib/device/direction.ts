import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { Ports } from '../ports';

export const setDirection: Ports['setDirection'] = (direction, mayRestart) => {
  const rightToLeft = direction === 'rtl';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  if (I18nManager.isRTL !== rightToLeft && mayRestart) void reloadAppAsync('Layout direction');
};
