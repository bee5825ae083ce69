import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, SPACING, type RowProps } from '../../ui';
import { DecisionButtons, type Decision } from './decision-buttons';

/** A row with its decisions below it. */
export function DecisionRow({ decisions, ...row }: RowProps & { decisions: Decision[] }): ReactElement {
  return (
    <View>
      <Row {...row} />
      {decisions.length > 0 && (
        <View style={styles.decisions}>
          <DecisionButtons decisions={decisions} isCompact />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ decisions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
