import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionHeader } from './SectionLabel';
import { type SliderThumbProps, SliderTrack } from './SliderTrack';
import { Column } from './Stack';
import { Stepper } from './Stepper';

/** A labelled slider of whole numbers. Its stepper shows the value and sets it without a drag. */
export function Slider(props: Omit<SliderThumbProps, 'step'>): ReactElement {
  const thumb = { ...props, step: 1 };
  return (
    <Column>
      <Column style={styles.header}>
        <SectionHeader
          title={props.label}
          action={
            <Column>
              <Stepper variant="pill" {...thumb} />
            </Column>
          }
        />
      </Column>
      <SliderTrack min={props.min} max={props.max} step={thumb.step} thumbs={[thumb]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The track's touch area extends over the stepper.
  header: { zIndex: 1 },
});
