package mailer

import (
	"encoding/json"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
)

var placeholderPattern = regexp.MustCompile(`{{\.\w+}}`)

// readPlaceholders maps each key of a language, plural forms included, to its sorted placeholders.
func readPlaceholders(t *testing.T, code api.Language) map[string][]string {
	content, err := os.ReadFile(filepath.Join("locales", string(code)+".json"))
	require.NoError(t, err)
	var messages map[string]any
	require.NoError(t, json.Unmarshal(content, &messages))

	placeholders := map[string][]string{}
	var collect func(prefix string, group map[string]any)
	collect = func(prefix string, group map[string]any) {
		for key, value := range group {
			if text, isText := value.(string); isText {
				placeholders[prefix+key] = slices.Sorted(slices.Values(placeholderPattern.FindAllString(text, -1)))
			} else {
				collect(prefix+key+".", value.(map[string]any))
			}
		}
	}
	collect("", messages)
	return placeholders
}

func TestEveryLanguageHasKeysAndPlaceholdersOfEnglish(t *testing.T) {
	for code := range dateLocales {
		assert.Equal(t, readPlaceholders(t, api.LanguageEn), readPlaceholders(t, code), code)
	}
}

func TestSpanishFormats(t *testing.T) {
	spanish, err := newTranslator(api.LanguageEs, "America/Mexico_City")
	require.NoError(t, err)

	assert.Equal(t, "martes, 12 de enero de 2027", spanish.formatDay(time.Date(2027, time.January, 13, 5, 59, 0, 0, time.UTC)))
	assert.Equal(t, "12.345,125", spanish.formatNumber(12345.125))
}

func TestFrenchFormats(t *testing.T) {
	french, err := newTranslator(api.LanguageFr, "Europe/Paris")
	require.NoError(t, err)

	assert.Equal(t, "mercredi 3 février 2027", french.formatDay(time.Date(2027, time.February, 2, 23, 0, 0, 0, time.UTC)))
	assert.Equal(t, "1\u00a0250 tâches en retard", french.translateCount("digest.tasks", 1250))
}
