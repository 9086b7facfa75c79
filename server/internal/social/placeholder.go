package social

// Service is replaced by its owner, who deletes this file.
type Service struct{}
