package seed

import "context"

func (s seeder) seedSocial(context.Context) error { return nil }
