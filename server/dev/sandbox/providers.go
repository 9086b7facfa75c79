package sandbox

// ProviderFakes are the fakes of this feature.
type ProviderFakes struct{}

func (s *Sandbox) startProviderFakes() error { return nil }
