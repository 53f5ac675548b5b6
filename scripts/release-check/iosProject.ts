import {parse as parseXcodeProject} from '@bacons/xcode/json';
import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';

export interface InfoPlist {
  UIAppFonts?: string[];
}

/** The fields of project.pbxproj objects that lead to a resource's path. */
interface XcodeObject {
  isa: string;
  files?: string[];
  fileRef?: string;
  path?: string;
}

export const INFO_PLIST_PATH = 'ios/RefereeWatch/Info.plist';
export const XCODE_PROJECT_PATH = 'ios/RefereeWatch.xcodeproj/project.pbxproj';

export function readInfoPlist(projectDirectory: string): InfoPlist {
  const plistPath = path.join(projectDirectory, INFO_PLIST_PATH);
  return plist.parse(fs.readFileSync(plistPath, 'utf8')) as InfoPlist;
}

/**
 * Returns the absolute path of each file in "Copy Bundle Resources". The
 * project's groups have no directory, so each path is relative to ios/.
 */
export function readResourcePaths(projectDirectory: string): string[] {
  const projectPath = path.join(projectDirectory, XCODE_PROJECT_PATH);
  const project = parseXcodeProject(fs.readFileSync(projectPath, 'utf8'));
  const objects = project.objects as Record<string, XcodeObject>;

  return Object.values(objects)
    .filter(object => object.isa === 'PBXResourcesBuildPhase')
    .flatMap(buildPhase => buildPhase.files ?? [])
    .flatMap(buildFileId => objects[buildFileId]?.fileRef ?? [])
    .flatMap(fileReferenceId => objects[fileReferenceId]?.path ?? [])
    .map(filePath => path.join(projectDirectory, 'ios', filePath));
}
