import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { splitTextLinks } from '../../utils/textLinks';
import { Text } from '../common';
import { useOpenUrl } from './useOpenUrl';

interface LinkedTextProps extends Pick<ComponentProps<typeof Text>, 'variant' | 'align'> {
  text: string;
}

/** A user's text, selectable, in which web addresses are links. It must not be inside a control. */
export function LinkedText({ text, variant, align }: LinkedTextProps): ReactElement {
  const openUrl = useOpenUrl();
  const segments = useMemo(() => splitTextLinks(text), [text]);

  return (
    <Text selectable variant={variant} align={align}>
      {segments.map((segment, index) =>
        segment.isLink ? (
          <Text
            key={index}
            role="link"
            variant={variant}
            color="brand"
            align={align}
            style={styles.link}
            onPress={() => openUrl(segment.text)}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
