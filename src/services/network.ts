import type { Unsubscribe } from './subscription';

/** `wifi` covers every unmetered link, such as Ethernet. */
export type NetworkType = 'wifi' | 'mobile' | 'none';

export interface Network {
  getType(): NetworkType;
  /** Reports each change of type. It arrives in the background too. */
  subscribe(listener: (type: NetworkType) => void): Unsubscribe;
}
