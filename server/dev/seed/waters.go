package seed

import "context"

func (s seeder) seedWaters(context.Context) error { return nil }
