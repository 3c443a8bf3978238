import {resolveProjectPath} from './project-files';

interface ObjectReference {
  value: string;
}

/** The fields of a project.pbxproj object that the tests read. Strings keep their quotes. */
export interface XcodeObject {
  path?: string;
  fileRef?: string;
  files?: ObjectReference[];
  children?: ObjectReference[];
  buildPhases?: ObjectReference[];
  buildSettings?: Record<string, string | number>;
  shellScript?: string;
}

// The package has no type declarations.
const sections: Record<string, Record<string, XcodeObject>> = require('xcode')
  .project(resolveProjectPath('ios/Strandline.xcodeproj/project.pbxproj'))
  .parseSync().hash.project.objects;

export function listObjects(sectionName: string): XcodeObject[] {
  return Object.entries(sections[sectionName] ?? {})
    .filter(([id]) => !id.endsWith('_comment'))
    .map(([, object]) => object);
}

export function getObject(id: string): XcodeObject {
  const object = Object.values(sections).find(section => id in section)?.[id];
  if (!object) {
    throw new Error(`project.pbxproj has no object with id ${id}`);
  }
  return object;
}

function listFilePaths(id: string): string[] {
  const {fileRef, children, path = ''} = getObject(id);
  if (fileRef) {
    return listFilePaths(fileRef);
  }
  return (
    children?.flatMap(({value}) => listFilePaths(value)) ?? [
      path.replaceAll('"', ''),
    ]
  );
}

/** The files that are copied into the app, relative to ios/. */
export function listResourcePaths(): string[] {
  return listObjects('PBXResourcesBuildPhase')
    .flatMap(({files = []}) => files)
    .flatMap(({value}) => listFilePaths(value));
}
