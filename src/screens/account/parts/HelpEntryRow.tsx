import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, ListRow, Text, Touchable } from '../../../components/common';
import { spacing } from '../../../theme';
import type { HelpEntry } from './helpTopics';

export function HelpEntryRow({ question, answer }: HelpEntry): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        feedback="row"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          label={question}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="outline" />}
        />
      </Touchable>
      {isExpanded && (
        <Text variant="detail" color="inkMuted" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: spacing.lg },
});
