import {
  certificationRoutes,
  documentRoutes,
  equipmentRoutes,
  profileRoutes,
} from '@dive/core/profile';
import { MINUTE_MS } from '@dive/core/time';
import type { Context, Feature } from '../platform/context';
import { endpoint, type Viewer } from '../platform/http/endpoint';
import {
  addCertification,
  updateCertification,
  listCertifications,
  removeCertification,
} from './certifications';
import { updateProfile } from './details';
import { addDocument, updateDocument, listDocuments, removeDocument } from './documents';
import { addEquipment, updateEquipment, listEquipment, removeEquipment } from './equipment';
import type { ItemKey } from './items';
import { remindOfServices } from './reminders';

function keyOf({ viewer, params }: { viewer: Viewer; params: { id: string } }): ItemKey {
  return { id: params.id, userId: viewer.id };
}

export function profileFeature(context: Context): Feature {
  const { db } = context;
  return {
    endpoints: [
      endpoint(profileRoutes.update, ({ viewer, body }) => updateProfile(context, viewer.id, body)),

      endpoint(certificationRoutes.list, ({ viewer, query }) =>
        listCertifications(db, viewer.id, query),
      ),
      endpoint(certificationRoutes.add, ({ viewer, body }) =>
        addCertification(context, viewer.id, body),
      ),
      endpoint(certificationRoutes.update, (call) =>
        updateCertification(context, keyOf(call), call.body),
      ),
      endpoint(certificationRoutes.remove, (call) => removeCertification(context, keyOf(call))),

      endpoint(documentRoutes.list, ({ viewer, query }) => listDocuments(db, viewer.id, query)),
      endpoint(documentRoutes.add, ({ viewer, body }) => addDocument(db, viewer.id, body)),
      endpoint(documentRoutes.update, (call) => updateDocument(context, keyOf(call), call.body)),
      endpoint(documentRoutes.remove, (call) => removeDocument(context, keyOf(call))),

      endpoint(equipmentRoutes.list, ({ viewer, query }) => listEquipment(db, viewer.id, query)),
      endpoint(equipmentRoutes.add, ({ viewer, body }) => addEquipment(context, viewer.id, body)),
      endpoint(equipmentRoutes.update, (call) => updateEquipment(context, keyOf(call), call.body)),
      endpoint(equipmentRoutes.remove, (call) => removeEquipment(db, keyOf(call))),
    ],
    jobs: [{ name: 'service reminders', everyMs: MINUTE_MS, run: () => remindOfServices(context) }],
  };
}
