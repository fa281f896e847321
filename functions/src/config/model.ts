import { createChatModel } from '@server/adapters/chat-model';
import { type Environment, readEngine } from '@server/config/environment';
import type { ModelPorts } from '@server/ports/model';

export function configureModel(environment: Environment): ModelPorts {
  const engine = readEngine(environment, 'CHAT');
  return engine ? { chatModel: createChatModel(engine) } : {};
}
