import type { coreCalls } from '@domain/contracts/core';
import type { Area } from '@server/handlers/area';
import { approveAction, rejectAction } from '@server/services/actions/decide-action';
import { requestAction } from '@server/services/actions/request-action';
import { undoAction } from '@server/services/actions/undo-action';
import { setAcceptsEdits, setAutonomy } from '@server/services/studio/approval-settings';

export const coreArea: Area<typeof coreCalls> = {
  calls: {
    runAction: requestAction,
    approveAction,
    rejectAction,
    undoAction,
    setAutonomy,
    setAcceptsEdits,
  },
};
