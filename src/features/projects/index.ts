export { DuplicateProjectUseCase } from './application/DuplicateProjectUseCase';
export { ReviseProjectUseCase } from './application/ReviseProjectUseCase';
export { StartProjectUseCase } from './application/StartProjectUseCase';
export { projectsStrings } from './locales/strings';
export { NewProjectScreen } from './screens/NewProjectScreen';
export { ProjectScreen } from './screens/ProjectScreen';
export { ProjectsScreen } from './screens/ProjectsScreen';
