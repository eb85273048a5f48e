export { colors } from './colors';
export { motion, radii, sizes, spacing } from './layout';
export { fontFamilies, typography } from './typography';
