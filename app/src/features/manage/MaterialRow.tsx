import { EXTENSIONS, PDF } from '@dive/core/files';
import type { Material } from '@dive/core/manage';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components';

interface MaterialRowProps {
  material: Material;
  trailing?: ReactNode;
}

export function MaterialRow({ material, trailing }: MaterialRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, activityId, title, file } = material;
  return (
    <Row
      icon={file.mime === PDF ? 'file-text' : 'image'}
      title={title}
      caption={t('manage.materials.facts', {
        kind: EXTENSIONS[file.mime].toUpperCase(),
        size: Math.ceil(file.bytes / 1024),
      })}
      trailing={trailing}
      onPress={() => router.push(`/activity/${activityId}/material/${id}`)}
    />
  );
}
