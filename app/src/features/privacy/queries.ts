import { privacy } from '@online-classes/contract';
import { useRead } from '../../core/queries';

export const useOwnPrivacy = () => useRead(privacy.mine, {});
