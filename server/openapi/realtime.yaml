# Messages of the WebSocket at `GET /realtime`, which needs no session. See docs/realtime.md.
components:
  schemas:
    RealtimeRequestType:
      type: string
      enum: [subscribe, unsubscribe, ping]
    RealtimeRequest:
      type: object
      description: Sent by the client. `subscribe` is answered with the topic's current state, `ping` with `pong`.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/RealtimeRequestType' }
        topic:
          {
            type: string,
            description: '`tournament:{id}` or `series:{id}`; the public pages append `:html`.',
          }
    RealtimeMessageType:
      type: string
      enum: [scoreboard, standings, html, error, pong]
    RealtimeMessage:
      type: object
      description: Sent by the server. The property named by `type` is present.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/RealtimeMessageType' }
        topic: { type: string }
        scoreboard: { $ref: '#/components/schemas/Scoreboard' }
        standings: { $ref: '#/components/schemas/Standings' }
        html: { type: string, description: The content of a public page. }
        error: { $ref: '#/components/schemas/RealtimeError' }
    RealtimeError:
      type: object
      description: A draft, a deleted record and an unknown id are all `notFound`; the subscription stays open.
      required: [code, detail]
      properties:
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
