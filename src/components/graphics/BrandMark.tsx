import { Circle, Svg } from 'react-native-svg';
import { useColors } from '../../theme/themes';
import { AppText } from '../text/AppText';

const DOT_ANGLES_DEGREES = [50, 102, 154, 206, 258, 310];

/** The logo and the name, for a column on the brand color. */
export function BrandMark() {
  const colors = useColors();
  const angles = DOT_ANGLES_DEGREES.map((degrees) => (degrees * Math.PI) / 180);
  return (
    <>
      <Svg aria-hidden width={76} height={76} viewBox="-38 -38 76 76">
        {angles.map((angle) => (
          <Circle
            key={angle}
            cx={28 * Math.cos(angle)}
            cy={28 * Math.sin(angle)}
            r={9.5}
            fill={colors.onBrand}
          />
        ))}
        <Circle r={9.5} fill={colors.highlight} />
      </Svg>
      <AppText variant="wordmark" color="onBrand" maxFontSizeMultiplier={1.3}>
        Convoca
      </AppText>
    </>
  );
}
