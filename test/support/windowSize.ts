import { Dimensions } from 'react-native';

export function setWindowSize({ width = 390, height = 844, fontScale = 1 } = {}) {
  Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
}
