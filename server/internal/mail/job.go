package mail

import "context"

// SendArgs queues a message. The queue stores it in plain text, so it must hold no secret.
type SendArgs struct {
	Message Message `json:"message"`
}

// Kind implements river.JobArgs.
func (SendArgs) Kind() string { return "send_mail" }

// SendQueuedMessage is the work function for SendArgs.
func (s *Sender) SendQueuedMessage(ctx context.Context, args SendArgs) error {
	return s.Send(ctx, args.Message)
}
