import type { IceCandidateInput } from '@/api/generated';

import type { CallConnection } from './CallConnection';
import type { CallSignalling } from './CallSignalling';

/**
 * Negotiates a new route for a call's media, which a change of network requires.
 * Only the caller offers, so that two offers never collide.
 */
export class IceRestarter {
  private readonly connection: CallConnection;
  private readonly signalling: CallSignalling;
  private offerCount = 0;
  private lastStep = Promise.resolve();

  constructor(connection: CallConnection, signalling: CallSignalling) {
    this.connection = connection;
    this.signalling = signalling;
  }

  sendOffer(): void {
    this.queueStep(async () => {
      this.offerCount += 1;
      await this.connection.createRestartOffer((sdp) =>
        this.signalling.sendRestart(this.offerCount, sdp),
      );
    });
  }

  answerOffer(restartNumber: number, offerSdp: string): void {
    this.queueStep(() =>
      this.connection.createAnswer(offerSdp, (sdp) =>
        this.signalling.sendRestart(restartNumber, sdp),
      ),
    );
  }

  /** Ignores the answer to an offer that a later one has replaced. */
  applyAnswer(restartNumber: number, sdp: string): void {
    this.queueStep(async () => {
      if (restartNumber === this.offerCount) await this.connection.applyAnswer(sdp);
    });
  }

  /** A candidate must follow the description that it belongs to, which may still be queued. */
  addCandidate(candidate: IceCandidateInput): void {
    this.queueStep(() => this.connection.addCandidate(candidate));
  }

  /** Steps run in sequence, because a peer connection accepts only its latest description. */
  private queueStep(step: () => Promise<void>): void {
    // A failure does not end the call: another candidate or the next restart can still succeed.
    this.lastStep = this.lastStep.then(step).catch(console.warn);
  }
}
