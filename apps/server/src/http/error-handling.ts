import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { Monitoring } from '../adapters/monitoring.ts';
import { isDatabaseUnavailableError } from '../database/connection-errors.ts';

/** A validation message lists every invalid value of the request. */
const MESSAGE_MAX_LENGTH = 1000;

/** Classifies an error that a route or socket handler threw. */
export function convertHandlerError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('DATABASE_UNAVAILABLE', 'PostgreSQL is unavailable');
  }
  return new ApiError('INTERNAL_ERROR', 'Internal server error');
}

function convertToApiError(error: FastifyError): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (statusCode === 413) return new ApiError('REQUEST_TOO_LARGE', message);
  if (statusCode === 429) return new ApiError('RATE_LIMITED', message);
  // A premature close is a client that disconnected during the response.
  if (statusCode < 500 || error.code === 'ERR_STREAM_PREMATURE_CLOSE') {
    return new ApiError('INVALID_REQUEST', message.slice(0, MESSAGE_MAX_LENGTH));
  }
  return convertHandlerError(error);
}

export function sendError(reply: FastifyReply, error: FastifyError): void {
  const { statusCode, code, message } = convertToApiError(error);
  void reply.code(statusCode).send({ code, message });
}

/** Answers every failure as `{ code, message }`, and keeps the details of a 5xx in the log. */
export function registerErrorHandling(server: FastifyInstance, monitoring: Monitoring): void {
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const apiError = convertToApiError(error);
    if (apiError.statusCode >= 500) request.log.error({ err: error }, 'Request failed');
    if (apiError.code === 'INTERNAL_ERROR') monitoring.captureError(error);
    sendError(reply, apiError);
  });
  server.setNotFoundHandler((request, reply) => {
    sendError(reply, new ApiError('NOT_FOUND', `No route for this path: method=${request.method}`));
  });
}
