import { useState, type ReactElement } from 'react';
import { Text, Touchable } from '../../../../components/common';
import { LinkedText } from '../../../../components/links/LinkedText';
import { removeBlankLines } from '../../../../utils/text';

const EXCERPT_LINE_COUNT = 3;

/** A longer bio exceeds the excerpt on the widest phone. */
const MAX_SHORT_BIO_LENGTH = 180;

/** A long bio starts as an excerpt, so that the events below it stay in view. */
export function TeacherBio({ bio }: { bio: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || bio.length <= MAX_SHORT_BIO_LENGTH) {
    return <LinkedText text={bio} variant="detail" align="center" />;
  }
  return (
    <Touchable feedback="row" onPress={() => setIsExpanded(true)}>
      <Text variant="detail" align="center" numberOfLines={EXCERPT_LINE_COUNT}>
        {removeBlankLines(bio)}
      </Text>
      <Text variant="detailStrong" color="brand" align="center">
        Read more
      </Text>
    </Touchable>
  );
}
