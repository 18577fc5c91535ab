import { institute } from '@online-classes/contract';
import { useRead } from '../../core/queries';

export const useInstitute = () => useRead(institute.get, {});
