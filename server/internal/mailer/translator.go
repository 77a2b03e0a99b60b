package mailer

import (
	"embed"
	"fmt"
	"sync"
	"time"

	"github.com/goodsign/monday"
	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
	textmessage "golang.org/x/text/message"
	"golang.org/x/text/number"

	"tagstead/server/api"
)

//go:embed locales
var localeFiles embed.FS

var dateLocales = map[api.Language]monday.Locale{
	api.LanguageEn: monday.LocaleEnGB,
	api.LanguageFr: monday.LocaleFrFR,
	api.LanguageEs: monday.LocaleEsES,
}

var loadBundle = sync.OnceValues(func() (*i18n.Bundle, error) {
	bundle := i18n.NewBundle(language.English)
	for code := range dateLocales {
		if _, err := bundle.LoadMessageFileFS(localeFiles, fmt.Sprintf("locales/%s.json", code)); err != nil {
			return nil, fmt.Errorf("load the %s messages: %w", code, err)
		}
	}
	return bundle, nil
})

// values are the placeholders of a message.
type values = map[string]any

// translator writes text, numbers and dates in one language and time zone.
type translator struct {
	localizer  *i18n.Localizer
	printer    *textmessage.Printer
	dateLocale monday.Locale
	location   *time.Location
}

func newTranslator(code api.Language, timeZone string) (translator, error) {
	bundle, err := loadBundle()
	if err != nil {
		return translator{}, err
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return translator{}, fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	return translator{
		localizer:  i18n.NewLocalizer(bundle, string(code)),
		printer:    textmessage.NewPrinter(language.Make(string(code))),
		dateLocale: dateLocales[code],
		location:   location,
	}, nil
}

func (t translator) translate(key string, placeholders values) string {
	return t.localizer.MustLocalize(&i18n.LocalizeConfig{MessageID: key, TemplateData: placeholders})
}

// translateCount selects the plural form for count, which is the message's only placeholder.
func (t translator) translateCount(key string, count int64) string {
	return t.localizer.MustLocalize(&i18n.LocalizeConfig{
		MessageID: key, PluralCount: count, TemplateData: values{"Count": t.formatNumber(float64(count))},
	})
}

func (t translator) formatNumber(value float64) string {
	return t.printer.Sprint(number.Decimal(value, number.MaxFractionDigits(3)))
}

func (t translator) formatDay(instant time.Time) string {
	return monday.Format(instant.In(t.location), t.translate("dayLayout", nil), t.dateLocale)
}

func (t translator) formatTime(instant time.Time) string {
	return instant.In(t.location).Format("15:04 MST")
}
