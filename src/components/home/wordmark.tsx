import type { ReactElement } from 'react';

import { LeftToRightView } from '@/components/ui/layout-direction';
import { Text } from '@/components/ui/text';

/** The product's name is the same in every language. */
const NAME_PARTS = ['Peri', 'phon'];

export function Wordmark(): ReactElement {
  return (
    <LeftToRightView>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1}>
        {NAME_PARTS[0]}
        <Text variant="display" color="primary" maxFontSizeMultiplier={1}>
          {NAME_PARTS[1]}
        </Text>
      </Text>
    </LeftToRightView>
  );
}
