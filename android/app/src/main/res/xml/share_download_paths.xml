<!-- Replaces react-native-share's file of this name, which exposes the whole cache and Download. -->
<paths>
  <cache-path name="outgoing" path="outgoing/"/>
</paths>
