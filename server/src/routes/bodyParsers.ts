import { MAX_FILE_BYTES } from '@loquat/domain/spreadsheets/limits';
import express, { type RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { DomainError } from '../shared/errors';
import { rawBodies } from '../shared/publicContext';

const receiveFile = multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 } }).single(
  'file',
);

const parseFile: RequestHandler = (request, response, next) => {
  void receiveFile(request, response, (error: unknown) => {
    if (!error) return next();
    const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    next(new DomainError(isTooLarge ? 'SPREADSHEET_TOO_LARGE' : 'SPREADSHEET_UNREADABLE'));
  });
};

export const BODY_PARSERS = {
  json: express.json({
    limit: '1mb',
    verify: (request, _response, body) => rawBodies.set(request, body),
  }),
  largeJson: express.json({ limit: '20mb' }),
  file: parseFile,
};
