import type { Trajectory } from './block-trajectory';

/** Any element that has an id: a programme, content, object, format or track UID. */
export interface AdmElement {
  elementName: string;
  id: string;
  attributes: Partial<Record<string, string>>;
  /** The ids in its reference elements, by the name of the reference element. */
  references: Map<string, string[]>;
  /** Of an `audioObject`. 0 when it is muted. */
  gain: number;
  /** Of an `audioChannelFormat`. */
  speakerLabels: string[];
  /** Of an `audioChannelFormat` that has blocks. */
  trajectory: Trajectory | null;
  /** Of an `audioChannelFormat` with a low-pass frequency of 200 Hz or less. */
  isLowFrequency: boolean;
}

export interface AdmDocument {
  /** By id. The prefix of an id gives its type, so ids of different types never collide. */
  elements: Map<string, AdmElement>;
  ignoredParameters: Set<string>;
}

export function listElements(document: AdmDocument, elementName: string): AdmElement[] {
  return [...document.elements.values()].filter((element) => element.elementName === elementName);
}

export function getReferenceIds(element: AdmElement | undefined, referenceName: string): string[] {
  return element?.references.get(referenceName) ?? [];
}

/** Skips a reference to an element that the document does not have. */
export function resolveReferences(
  document: AdmDocument,
  element: AdmElement | undefined,
  referenceName: string,
): AdmElement[] {
  return getReferenceIds(element, referenceName).flatMap((id) => document.elements.get(id) ?? []);
}
