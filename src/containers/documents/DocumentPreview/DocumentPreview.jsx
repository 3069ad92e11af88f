import { useWindowDimensions, View } from 'react-native';

import { QrCode, Text } from '../../../components';
import { useStyles } from './styles';

const PAPER_WIDTH = 304;

function CenteredBlock({ text, isBold }) {
  return (
    <Text variant="mono" align="center" weight={isBold ? 'monoBold' : 'mono'}>
      {text}
    </Text>
  );
}

function RowBlock({ text, value, isBold, isIndented }) {
  const styles = useStyles();
  const weight = isBold ? 'monoBold' : 'mono';

  return (
    <View accessible style={[styles.row, isIndented && styles.indented]}>
      <Text flex variant="mono" weight={weight}>
        {text}
      </Text>
      {Boolean(value) && (
        <Text variant="mono" weight={weight} style={styles.value}>
          {value}
        </Text>
      )}
    </View>
  );
}

/** iOS cannot draw a dashed border on a single side, so this clips a box to its top edge. */
function DividerBlock() {
  const styles = useStyles();

  return (
    <View style={styles.divider}>
      <View style={styles.dashedBox} />
    </View>
  );
}

const COMPONENTS_BY_BLOCK_TYPE = {
  centered: CenteredBlock,
  row: RowBlock,
  divider: DividerBlock,
  qrCode: QrCode,
};

/** Shows `document` as it looks on thermal paper. */
export function DocumentPreview({ document }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.paper, { width: PAPER_WIDTH * fontScale }]}>
      {document.blocks.map((block, index) => {
        const Block = COMPONENTS_BY_BLOCK_TYPE[block.type];
        return <Block key={index} {...block} />;
      })}
    </View>
  );
}
