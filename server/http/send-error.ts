import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUS, type ErrorBody } from '~/contract/errors';

import { ApiError } from './api-error';

const describeInvalid = ({ validation, validationContext, message }: FastifyError): string => {
    const issue = validation?.[0];
    if (!issue) return message;
    // Our own rules speak in whole sentences. Zod's need the field's name.
    if (issue.message?.endsWith('.')) return issue.message;
    return `${validationContext}${issue.instancePath.replace(/\/$/, '').slice(0, 100)}: ${issue.message}`;
};

/** Every failure leaves as `{ code, message }`. */
export const sendError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const send = (body: ErrorBody, status: number = ERROR_STATUS[body.code]) =>
        reply.code(status).send(body);
    const { statusCode = 500 } = error;

    if (error instanceof ApiError) {
        reply.headers(error.headers);
        return send({ code: error.code, message: error.message });
    }
    if (statusCode === ERROR_STATUS.too_large) {
        const kilobytes = Math.round(request.routeOptions.bodyLimit / 1024);
        return send({ code: 'too_large', message: `The request is larger than ${kilobytes} KB.` });
    }
    if (statusCode < 500) {
        return send({ code: 'invalid_request', message: describeInvalid(error) }, statusCode);
    }
    request.log.error({ err: error }, 'request failed');
    return send({ code: 'server_error', message: 'Something went wrong on our side. Try again.' });
};
