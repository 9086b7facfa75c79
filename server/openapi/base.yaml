openapi: 3.0.3
info:
  title: Weighpoint API
  version: 1.0.0
  description: |
    Each operation declares `x-access`: `guest`, `signedIn`, `proOrLapsed` or `pro`. All but `guest` require a
    session token as a Bearer header. `x-owner: true` adds that the record must belong to the caller.
security:
  - {}
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: checkHealth
      summary: Report that the process is running
      tags: [operations]
      x-access: guest
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Report whether the database answers
      tags: [operations]
      x-access: guest
      responses:
        '204': { description: The process can serve requests. }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    WaterId:
      name: id
      in: path
      required: true
      schema: { type: string, maxLength: 64 }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: Page size; 30 when omitted.
      schema: { type: integer, minimum: 1, maximum: 100 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A request that repeats a key receives the first successful response and changes nothing.
      schema: { type: string, format: uuid }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Problem:
      type: object
      required: [status, code, title, detail]
      properties:
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        title: { type: string }
        detail: { type: string, description: The cause; suitable for display. }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    ProblemCode:
      type: string
      enum:
        - malformed
        - unauthenticated
        - proRequired
        - forbidden
        - notFound
        - conflict
        - gone
        - tooLarge
        - invalid
        - rateLimited
        - internal
        - unavailable
    FieldError:
      type: object
      required: [field, message]
      properties:
        field:
          { type: string, description: A parameter name or a dotted body path., example: catches.0.weightLb }
        message: { type: string }
