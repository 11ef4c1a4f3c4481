import type { AdmDocument, AdmElement } from './adm-document';
import { normalizeId, parseGain, parseNumber, parseTimeMs } from './adm-values';
import { createTrajectoryBuilder, type AdmBlock, type TrajectoryBuilder } from './block-trajectory';

type Attributes = Partial<Record<string, string>>;

/** Builds an `AdmDocument` from XML events, without keeping the blocks. */
export interface AdmListener {
  document: AdmDocument;
  openElement(name: string, attributes: Attributes): void;
  closeElement(name: string, text: string): void;
}

const AXIS_INDICES: Partial<Record<string, number>> = {
  X: 0,
  Y: 1,
  Z: 2,
  azimuth: 0,
  elevation: 1,
  distance: 2,
};
/** These have no effect while their value is 0. */
const IGNORED_VALUES = new Set([
  'width',
  'height',
  'depth',
  'diffuse',
  'channelLock',
  'objectDivergence',
  'screenRef',
  'headLocked',
  'positionOffset',
]);
/** Elements that show the use of a parameter by their presence. */
const IGNORED_ELEMENTS = new Map([
  ['zone', 'zoneExclusion'],
  ['headphoneVirtualise', 'headphoneVirtualise'],
  ['audioObjectInteraction', 'audioObjectInteraction'],
  ['audioComplementaryObjectIDRef', 'audioComplementaryObject'],
  ['alternativeValueSet', 'alternativeValueSet'],
]);
const ID_ATTRIBUTES = new Map([
  ['audioProgramme', 'audioProgrammeID'],
  ['audioContent', 'audioContentID'],
  ['audioObject', 'audioObjectID'],
  ['audioChannelFormat', 'audioChannelFormatID'],
  ['audioStreamFormat', 'audioStreamFormatID'],
  ['audioTrackFormat', 'audioTrackFormatID'],
  ['audioTrackUID', 'UID'],
]);
const MAX_LFE_FREQUENCY = 200;

function isTrue(text: string): boolean {
  return Number(text) === 1 || text.trim() === 'true';
}

function createElement(elementName: string, id: string, attributes: Attributes): AdmElement {
  const values = { gain: 1, speakerLabels: [], trajectory: null, isLowFrequency: false };
  return { elementName, id: normalizeId(id), attributes, references: new Map(), ...values };
}

function createBlock({ rtime, duration }: Attributes): AdmBlock {
  return {
    startMs: rtime === undefined ? 0 : parseTimeMs(rtime),
    durationMs: duration === undefined ? Infinity : parseTimeMs(duration),
    jumpDurationMs: null,
    isCartesian: false,
    coordinates: [0, 0, NaN],
    gain: 1,
  };
}

export function createAdmListener(): AdmListener {
  const document: AdmDocument = { elements: new Map(), ignoredParameters: new Set() };
  let element: AdmElement | null = null;
  let block: AdmBlock | null = null;
  let builder: TrajectoryBuilder | null = null;
  let leafAttributes: Attributes = {};
  let isInAlternativeValues = false;

  function readPosition(target: AdmBlock, text: string): void {
    const { coordinate = '', bound, screenEdgeLock } = leafAttributes;
    const axisIndex = AXIS_INDICES[coordinate];
    if (screenEdgeLock) document.ignoredParameters.add('screenEdgeLock');
    if (bound || typeof axisIndex !== 'number') return;
    // The coordinate names are reliable where the `cartesian` flag is missing.
    target.isCartesian = coordinate.length === 1;
    target.coordinates[axisIndex] = parseNumber(text, coordinate);
  }

  function closeBlockChild(target: AdmBlock, name: string, text: string): void {
    if (name === 'position') {
      readPosition(target, text);
    } else if (name === 'jumpPosition') {
      if (isTrue(text)) target.jumpDurationMs = parseTimeMs(leafAttributes.interpolationLength ?? '0');
    } else if (name === 'audioBlockFormat') {
      if (Number.isNaN(target.coordinates[2])) target.coordinates[2] = target.isCartesian ? 0 : 1;
      builder ??= createTrajectoryBuilder();
      builder.addBlock(target);
      block = null;
    } else if (name === 'gain') {
      target.gain = parseGain(text, leafAttributes.gainUnit);
    } else if (name === 'speakerLabel') {
      element?.speakerLabels.push(text.trim());
    }
  }

  function closeElementChild(target: AdmElement, name: string, text: string): void {
    if (name === target.elementName) {
      target.trajectory = builder?.finish() ?? null;
      document.elements.set(target.id, target);
      element = null;
      builder = null;
    } else if (name.endsWith('IDRef')) {
      const ids = target.references.get(name) ?? [];
      ids.push(normalizeId(text));
      target.references.set(name, ids);
    } else if (name === 'gain') {
      target.gain *= parseGain(text, leafAttributes.gainUnit);
    } else if (name === 'mute' && isTrue(text)) {
      target.gain = 0;
    } else if (name === 'frequency' && leafAttributes.typeDefinition === 'lowPass') {
      target.isLowFrequency = Number(text) <= MAX_LFE_FREQUENCY;
    }
  }

  return {
    document,

    openElement(name, attributes) {
      leafAttributes = attributes;
      if (name === 'audioBlockFormat') block = createBlock(leafAttributes);
      if (block) return;
      if (name === 'alternativeValueSet') isInAlternativeValues = true;
      const id = leafAttributes[ID_ATTRIBUTES.get(name) ?? ''];
      if (id !== undefined) element = createElement(name, id, leafAttributes);
    },

    closeElement(name, text) {
      const ignoredParameter = IGNORED_ELEMENTS.get(name);
      if (ignoredParameter) document.ignoredParameters.add(ignoredParameter);
      if (isInAlternativeValues) {
        isInAlternativeValues = name !== 'alternativeValueSet';
      } else if (IGNORED_VALUES.has(name)) {
        if (element && (Number(text) || isTrue(text))) document.ignoredParameters.add(name);
      } else if (block) {
        closeBlockChild(block, name, text);
      } else if (element) {
        closeElementChild(element, name, text);
      }
    },
  };
}
