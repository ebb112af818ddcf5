import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import multer from "multer";
import { ApiError } from "../domain/errors.ts";

const MAX_JSON_BYTES = 64 * 1024;
const MAX_FORM_BYTES = 4 * 1024;
const MAX_PHOTO_BYTES = 1024 * 1024;

const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES }));
const parseForm = promisify(express.urlencoded({ limit: MAX_FORM_BYTES }));
const parseMultipart = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 256 } }).single(
    "photo",
  ),
);

export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  try {
    await parseJson(request, response);
    return request.body;
  } catch (error) {
    if (error instanceof Error && "status" in error && error.status === 413) {
      throw new ApiError("payload_too_large", `body exceeds ${MAX_JSON_BYTES} bytes`);
    }
    throw new ApiError("malformed_request", "body is not valid JSON");
  }
}

export async function readFormBody(request: Request, response: Response): Promise<unknown> {
  // Any site can make its visitors' browsers post a form, and each visitor has an address limit.
  if (request.get("Sec-Fetch-Site") === "cross-site") {
    throw new ApiError("forbidden", "form was submitted from another site");
  }
  try {
    await parseForm(request, response);
    return request.body;
  } catch {
    throw new ApiError(
      "malformed_request",
      `body is not a form of at most ${MAX_FORM_BYTES} bytes`,
    );
  }
}

export async function readPhotoBody(request: Request, response: Response): Promise<unknown> {
  try {
    await parseMultipart(request, response);
    return { ...request.body, photo: request.file?.buffer };
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
      throw new ApiError("photo_too_large", `photo exceeds ${MAX_PHOTO_BYTES} bytes`);
    }
    throw new ApiError(
      "malformed_request",
      'body must be multipart/form-data with one file, "photo"',
    );
  }
}
