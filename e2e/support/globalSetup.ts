import { createServer } from 'node:http';

import { noop } from 'es-toolkit';
import express from 'express';

import { startWithCleanup } from '../../dev/stack/cleanup';
import { closeHttpServer, listenOnPort, LOOPBACK_HOST } from '../../dev/stack/ports';
import { startTestStack } from '../../dev/stack/startTestStack';
import { publishEndpoints } from './endpoints';
import { EXPORT_DIRECTORY, exportPreview } from './exportPreview';

/** Resolves to the global teardown. */
export default async function startTestServers(): Promise<() => Promise<void>> {
  const { stop, ...endpoints } = await startWithCleanup(async (addCleanup) => {
    const previewServer = createServer(express().use(express.static(EXPORT_DIRECTORY)));
    const previewUrl = `http://${LOOPBACK_HOST}:${await listenOnPort(previewServer)}`;
    addCleanup(() => closeHttpServer(previewServer));

    const stackStart = startTestStack({ corsOrigins: [previewUrl] });
    // The stack must stop also when the export fails first. A failed stack has stopped itself.
    addCleanup(() => stackStart.then((stack) => stack.stop(), noop));
    const [{ apiUrl, standInsUrl }] = await Promise.all([stackStart, exportPreview()]);
    return { apiUrl, standInsUrl, previewUrl };
  });
  publishEndpoints(endpoints);
  return stop;
}
