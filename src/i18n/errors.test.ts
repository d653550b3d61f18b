import openApiDocument from '../../server/openapi.json';
import { errorMessages } from '.';

test('every error code of the API has a message', () => {
  const codes = openApiDocument.components.schemas.Problem.properties.code.enum;

  expect(codes.filter(code => !(code in errorMessages))).toEqual([]);
});
