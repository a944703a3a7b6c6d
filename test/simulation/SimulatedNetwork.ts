import {
  createJsonResponse,
  type HttpHandler,
  type HttpRequest,
  type HttpResponse,
} from '../../app/test/support/createHttpAdapter';
import type { Random } from './Random';

const REQUEST_WEIGHTS = {
  deliverRequest: 91,
  duplicateRequest: 3.5,
  loseRequest: 3,
  failBeforeServer: 1.5,
  limitRate: 1,
};

const REPLY_WEIGHTS = { deliverReply: 94, loseReply: 4.5, failAfterServer: 1.5 };

export const NETWORK_EVENT_NAMES = Object.keys({ ...REQUEST_WEIGHTS, ...REPLY_WEIGHTS });

interface Message {
  senderName: string;
  request: HttpRequest;
  /** Set once the server has handled the request. */
  response?: HttpResponse;
  /** Null once the sender has timed out or been killed. */
  receiver: { resolve(response: HttpResponse): void; reject(error: Error): void } | null;
}

/** Holds every request until a step moves it, so the seed alone decides the order of events. */
export class SimulatedNetwork {
  private messages: Message[] = [];

  constructor(
    private readonly random: Random,
    private readonly handleRequest: HttpHandler,
  ) {}

  sendRequest(senderName: string, request: HttpRequest): Promise<HttpResponse> {
    return new Promise((resolve, reject) =>
      this.messages.push({ senderName, request, receiver: { resolve, reject } }),
    );
  }

  hasMessages(): boolean {
    return this.messages.length > 0;
  }

  /** After a timeout or a kill: most requests in flight are lost, and some reach the server late. */
  abandonMessages(senderName: string): void {
    this.messages = this.messages.flatMap((message) => {
      if (message.senderName !== senderName) return [message];
      const arrivesLate = !message.response && this.random.pickBoolean(0.3);
      return arrivesLate ? [{ ...message, receiver: null }] : [];
    });
  }

  /** Moves any one request or reply, which reorders them, and returns what happened to it. */
  async moveMessage({ hasFaults }: { hasFaults: boolean }) {
    const [message] = this.messages.splice(this.random.pickInteger(0, this.messages.length - 1), 1);
    const { senderName, request, response, receiver } = message;
    const weights = response ? REPLY_WEIGHTS : REQUEST_WEIGHTS;
    const delivery = response ? 'deliverReply' : 'deliverRequest';
    const name = hasFaults ? this.random.pickWeighted(weights) : delivery;

    switch (name) {
      case 'deliverRequest':
      case 'duplicateRequest':
        this.messages.push({ ...message, response: await this.handleRequest(request) });
        if (name === 'duplicateRequest') this.messages.push({ ...message, receiver: null });
        break;
      case 'deliverReply':
        receiver?.resolve(response);
        break;
      case 'loseRequest':
      case 'loseReply':
        receiver?.reject(new Error('Injected connection reset'));
        break;
      case 'failBeforeServer':
      case 'failAfterServer':
        receiver?.resolve({ status: this.random.pickItem([500, 502, 503, 504]), body: 'Error' });
        break;
      case 'limitRate':
        receiver?.resolve(createJsonResponse(429, { message: 'Too many requests' }));
    }
    return {
      name,
      detail: `${senderName} ${request.method} ${request.path} ${response?.status ?? ''}`,
    };
  }
}
