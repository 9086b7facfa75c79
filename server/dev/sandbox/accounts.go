package sandbox

// AccountFakes are the fakes of this feature.
type AccountFakes struct{}

func (s *Sandbox) startAccountFakes() error { return nil }
